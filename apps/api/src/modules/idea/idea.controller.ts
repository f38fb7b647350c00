import {
  changesQuery,
  type Idea,
  type IdeaChanges,
  idea,
  ideaChanges,
  ideaCreate,
  ideaListQuery,
  ideaPage,
  ideaPatch,
  type OwnIdea,
  ownIdea,
  type Page,
  revisionQuery,
  searchQuery,
} from '@ideas/contract';
import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { Describe, dto, Id } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { Database } from '../../database/database';
import { IdeaService } from './idea.service';
import { changesOf } from './idea-feed.repository';
import { IdeaReadingService } from './idea-reading.service';

class IdeaCreate extends dto(ideaCreate) {}
class IdeaPatch extends dto(ideaPatch) {}
class IdeaListQuery extends dto(ideaListQuery) {}
class ChangesQuery extends dto(changesQuery) {}
class SearchQuery extends dto(searchQuery) {}
export class RevisionQuery extends dto(revisionQuery) {}

@Controller()
export class IdeaController {
  constructor(
    private readonly ideas: IdeaService,
    private readonly reading: IdeaReadingService,
    private readonly db: Database,
  ) {}

  @Post('ideas')
  @Describe('Create an idea; a repeat answers the same one', ownIdea, 201)
  create(@Me() viewer: Viewer, @Body() input: IdeaCreate): Promise<OwnIdea> {
    return this.ideas.create(viewer, input);
  }

  @Get('ideas')
  @Describe('List the ideas of a view or a group', ideaPage)
  list(@Me() viewer: Viewer, @Query() query: IdeaListQuery): Promise<Page<Idea>> {
    return this.reading.list(viewer, query);
  }

  @Get('ideas/changes')
  @Describe('My ideas that changed or were deleted since the cursor', ideaChanges)
  changes(@Me() { person }: Viewer, @Query() query: ChangesQuery): Promise<IdeaChanges> {
    return changesOf(this.db, person, query);
  }

  @Get('ideas/:id')
  @Describe('One idea', idea)
  get(@Me() viewer: Viewer, @Id() id: string): Promise<Idea> {
    return this.reading.get(viewer, id);
  }

  @Patch('ideas/:id')
  @Describe('Edit, heart, move or archive my idea', ownIdea)
  edit(@Me() viewer: Viewer, @Id() id: string, @Body() patch: IdeaPatch): Promise<OwnIdea> {
    return this.ideas.edit(viewer, id, patch);
  }

  @Delete('ideas/:id')
  @Describe('Delete my idea; content newer than baseRevision is kept as a private copy')
  delete(@Me() viewer: Viewer, @Id() id: string, @Query() query: RevisionQuery): Promise<void> {
    return this.ideas.delete(viewer.id, id, query.baseRevision);
  }

  @Get('search')
  @Describe('Search the ideas that I can see', ideaPage)
  search(@Me() viewer: Viewer, @Query() query: SearchQuery): Promise<Page<Idea>> {
    return this.reading.search(viewer, query);
  }
}
