import {
  type DeletionPreview,
  type DeletionReceipt,
  deletionPreview,
  deletionReceipt,
  type Profile,
  profile,
} from '@ideas/contract';
import { Controller, Delete, Get, Post } from '@nestjs/common';
import { Describe, PerMinute } from '../../common/http/route';
import { Admit, Me, type Viewer } from '../../common/http/viewer';
import { ProfileService } from '../profile/profile.service';
import { DeletionService } from './deletion.service';

@Controller('me')
export class DeletionController {
  constructor(
    private readonly deletion: DeletionService,
    private readonly profiles: ProfileService,
  ) {}

  @Get('deletion-preview')
  @Describe('What deleting my account would erase, and when', deletionPreview)
  preview(@Me() { id }: Viewer): Promise<DeletionPreview> {
    return this.deletion.preview(id);
  }

  @Delete()
  @PerMinute(5)
  @Describe('Hide my account, sign out everywhere, and erase it in 14 days', deletionReceipt)
  request(@Me() { id }: Viewer): Promise<DeletionReceipt> {
    return this.deletion.request(id);
  }

  @Post('restore')
  @Admit('also-while-deleting')
  @Describe('Keep my account while its deletion is pending', profile)
  async keep(@Me() { id }: Viewer): Promise<Profile> {
    await this.deletion.keep(id);
    return this.profiles.get(id);
  }

  @Post('erase')
  @Admit('also-while-deleting')
  @Describe('Erase my account now, while its deletion is pending')
  eraseNow(@Me() { id }: Viewer): Promise<void> {
    return this.deletion.eraseNow(id);
  }
}
