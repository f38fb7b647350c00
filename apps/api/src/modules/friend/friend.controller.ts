import {
  type Friendship,
  friendAnswer,
  friendListQuery,
  friendRequest,
  friendship,
  inviteCode,
  type Page,
  type Person,
  pageOf,
  person,
} from '@ideas/contract';
import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import { Describe, dto, Id } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { Database } from '../../database/database';
import { pageOfFriendships } from './friend.repository';
import { FriendService } from './friend.service';

class FriendListQuery extends dto(friendListQuery) {}
class FriendRequest extends dto(friendRequest) {}
class FriendAnswer extends dto(friendAnswer) {}

@Controller()
export class FriendController {
  constructor(
    private readonly friends: FriendService,
    private readonly db: Database,
  ) {}

  @Get('friends')
  @Describe('My friends and requests', pageOf(friendship))
  list(@Me() viewer: Viewer, @Query() query: FriendListQuery): Promise<Page<Friendship>> {
    return pageOfFriendships(this.db, viewer.id, query);
  }

  @Post('friends')
  @Describe('Send a request by handle or invite code', friendship, 201)
  request(@Me() viewer: Viewer, @Body() request: FriendRequest): Promise<Friendship> {
    return this.friends.request(viewer, request);
  }

  @Patch('friends/:id')
  @Describe('Accept or decline a request', friendship)
  answer(
    @Me() viewer: Viewer,
    @Id() id: string,
    @Body() answer: FriendAnswer,
  ): Promise<Friendship> {
    return this.friends.answer(viewer.id, id, answer);
  }

  @Delete('friends/:id')
  @Describe('Remove a friend, with every share between us, or cancel a request')
  remove(@Me() viewer: Viewer, @Id() id: string): Promise<void> {
    return this.friends.remove(viewer.id, id);
  }

  @Get('invites/:code')
  @Describe('Whose invite code this is', person)
  lookUp(@Me() viewer: Viewer, @Param('code') code: string): Promise<Person> {
    return this.friends.lookUp(viewer.id, { inviteCode: inviteCode.parse(code) });
  }
}
