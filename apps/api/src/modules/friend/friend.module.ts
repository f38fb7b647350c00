import { Module } from '@nestjs/common';
import { FriendController } from './friend.controller';
import { FriendService } from './friend.service';

@Module({ controllers: [FriendController], providers: [FriendService], exports: [FriendService] })
export class FriendModule {}
