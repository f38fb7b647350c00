import {
  type FriendSharePage,
  friendSharePage,
  type Page,
  pageOf,
  type Share,
  share,
  shareEndQuery,
  shareInput,
  shareListQuery,
  type UserIds,
  userIds,
} from '@ideas/contract';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Describe, dto, Id, PageQuery } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { ShareService } from './share.service';

class ShareInput extends dto(shareInput) {}
class ShareListQuery extends dto(shareListQuery) {}
class ShareEndQuery extends dto(shareEndQuery) {}

@Controller()
export class ShareController {
  constructor(private readonly shares: ShareService) {}

  @Post('shares')
  @Describe('Share my idea with friends, all or nothing', pageOf(share), 201)
  share(@Me() viewer: Viewer, @Body() input: ShareInput): Promise<Page<Share>> {
    return this.shares.share(viewer.id, input);
  }

  @Get('shares')
  @Describe('The current recipients of my idea', pageOf(share))
  list(@Me() viewer: Viewer, @Query() query: ShareListQuery): Promise<Page<Share>> {
    return this.shares.list(viewer.id, query.ideaId, query);
  }

  @Get('shares/last')
  @Describe('The friends whom I picked last time', userIds)
  async last(@Me() viewer: Viewer): Promise<UserIds> {
    return { userIds: await this.shares.lastRecipients(viewer.id) };
  }

  @Delete('shares/:id')
  @Describe('Remove a recipient, or leave')
  end(@Me() viewer: Viewer, @Id() id: string, @Query() query: ShareEndQuery): Promise<void> {
    return this.shares.end(viewer.id, id, query.deleteComments);
  }

  @Get('friends/:id/shares')
  @Describe('What a friend and I share, in both directions', friendSharePage)
  withFriend(
    @Me() viewer: Viewer,
    @Id() id: string,
    @Query() page: PageQuery,
  ): Promise<FriendSharePage> {
    return this.shares.listWithFriend(viewer.id, id, page);
  }

  @Post('ideas/:id/opened')
  @Describe('Note that I have opened a shared idea')
  markOpened(@Me() viewer: Viewer, @Id() id: string): Promise<void> {
    return this.shares.markOpened(viewer.id, id);
  }
}
