import { Module } from '@nestjs/common';
import { ProfileModule } from '../profile/profile.module';
import { ExportController } from './export.controller';
import { ExportService } from './export.service';

@Module({ imports: [ProfileModule], controllers: [ExportController], providers: [ExportService] })
export class ExportModule {}
