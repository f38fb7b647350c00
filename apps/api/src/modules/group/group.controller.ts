import {
  type Group,
  group,
  groupInput,
  type Idea,
  type Page,
  pageOf,
  placementInput,
  sharedIdea,
  type UserIds,
  userIds,
} from '@ideas/contract';
import { Body, Controller, Delete, Get, Patch, Post, Put, Query } from '@nestjs/common';
import { Describe, dto, Id, PageQuery } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { Database } from '../../database/database';
import { membersOf, pageOfGroups, requireOwnGroup } from './group.repository';
import { GroupService } from './group.service';

class GroupInput extends dto(groupInput) {}
class PlacementInput extends dto(placementInput) {}

@Controller()
export class GroupController {
  constructor(
    private readonly groups: GroupService,
    private readonly db: Database,
  ) {}

  @Get('groups')
  @Describe('My groups', pageOf(group))
  list(@Me() viewer: Viewer, @Query() page: PageQuery): Promise<Page<Group>> {
    return pageOfGroups(this.db, viewer.id, page);
  }

  @Post('groups')
  @Describe('Create a group', group, 201)
  create(@Me() viewer: Viewer, @Body() { name }: GroupInput): Promise<Group> {
    return this.groups.create(viewer, name);
  }

  @Patch('groups/:id')
  @Describe('Rename my group', group)
  rename(@Me() viewer: Viewer, @Id() id: string, @Body() { name }: GroupInput): Promise<Group> {
    return this.groups.rename(viewer.id, id, name);
  }

  @Delete('groups/:id')
  @Describe('Delete my group; its ideas become ungrouped')
  delete(@Me() viewer: Viewer, @Id() id: string): Promise<void> {
    return this.groups.delete(viewer.id, id);
  }

  @Get('groups/:id/members')
  @Describe("The authors and recipients of my group's ideas", userIds)
  async members(@Me() viewer: Viewer, @Id() id: string): Promise<UserIds> {
    await requireOwnGroup(this.db, viewer.id, id);
    return { userIds: await membersOf(this.db, viewer.id, id) };
  }

  @Put('ideas/:id/placement')
  @Describe('File a shared idea in my group', sharedIdea)
  place(
    @Me() viewer: Viewer,
    @Id() id: string,
    @Body() { groupId }: PlacementInput,
  ): Promise<Idea> {
    return this.groups.place(viewer.id, id, groupId);
  }
}
