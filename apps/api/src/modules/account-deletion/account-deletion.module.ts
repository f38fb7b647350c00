import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { ExportModule } from '../export/export.module';
import { ProfileModule } from '../profile/profile.module';
import { AccountState } from './account-state';
import { DeletionController } from './deletion.controller';
import { DeletionService } from './deletion.service';
import { DeletionPageController } from './deletion-page.controller';
import { Eraser } from './eraser';
import { Ledger } from './ledger';
import { LedgerKeeper } from './ledger-keeper';

@Module({
  imports: [AuthModule, ExportModule, ProfileModule],
  controllers: [DeletionController, DeletionPageController],
  providers: [AccountState, DeletionService, Eraser, Ledger, LedgerKeeper],
  exports: [Eraser],
})
export class AccountDeletionModule {}
