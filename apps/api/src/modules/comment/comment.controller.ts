import {
  type Comment,
  comment,
  commentInput,
  type MyComment,
  myComment,
  type Page,
  pageOf,
} from '@ideas/contract';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Describe, dto, Id, PageQuery } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { Database } from '../../database/database';
import { pageOfOwnComments } from './comment.repository';
import { CommentService } from './comment.service';

class CommentInput extends dto(commentInput) {}

@Controller()
export class CommentController {
  constructor(
    private readonly comments: CommentService,
    private readonly db: Database,
  ) {}

  @Get('ideas/:id/comments')
  @Describe("An idea's thread, oldest first, each reply after its parent", pageOf(comment))
  list(@Me() viewer: Viewer, @Id() id: string, @Query() page: PageQuery): Promise<Page<Comment>> {
    return this.comments.list(viewer.id, id, page);
  }

  @Post('ideas/:id/comments')
  @Describe('Comment or reply; a repeated id is the same comment', comment, 201)
  post(@Me() viewer: Viewer, @Id() id: string, @Body() input: CommentInput): Promise<Comment> {
    return this.comments.post(viewer, id, input);
  }

  @Delete('comments/:id')
  @Describe('Delete my comment, also after losing access to its idea')
  delete(@Me() viewer: Viewer, @Id() id: string): Promise<void> {
    return this.comments.delete(viewer.id, id);
  }

  @Get('me/comments')
  @Describe('My comments on all ideas', pageOf(myComment))
  mine(@Me() viewer: Viewer, @Query() page: PageQuery): Promise<Page<MyComment>> {
    return pageOfOwnComments(this.db, viewer.id, page);
  }
}
