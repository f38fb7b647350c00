import { type NotificationPage, notificationPage, readQuery } from '@ideas/contract';
import { Controller, Get, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Describe, dto, PageQuery, PerMinute } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { Database } from '../../database/database';
import { EventStreams } from './event-streams';
import { markRead, pageOfNotifications } from './notification.repository';

class ReadQuery extends dto(readQuery) {}

@Controller()
export class NotificationController {
  constructor(
    private readonly db: Database,
    private readonly streams: EventStreams,
  ) {}

  @Get('notifications')
  @Describe('My notifications, newest first', notificationPage)
  list(@Me() viewer: Viewer, @Query() page: PageQuery): Promise<NotificationPage> {
    return pageOfNotifications(this.db, viewer, page);
  }

  @Post('notifications/read')
  @Describe('Mark all, or those about one idea, as read')
  markRead(@Me() viewer: Viewer, @Query() { ideaId }: ReadQuery): Promise<void> {
    return markRead(this.db, viewer.id, ideaId);
  }

  @Get('events')
  @PerMinute(120)
  @Describe('Server-sent events that say what changed, by id only', undefined, 200)
  events(@Me() viewer: Viewer, @Res() reply: FastifyReply): void {
    const stream = this.streams.open(viewer);
    reply.type('text/event-stream').header('x-accel-buffering', 'no').send(stream);
  }
}
