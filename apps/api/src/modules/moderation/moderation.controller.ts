import { blockInput, type Page, type Person, pageOf, person, reportInput } from '@ideas/contract';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Describe, dto, Id, PageQuery, PerMinute } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { BlockService } from './block.service';
import { ReportService } from './report.service';

class BlockInput extends dto(blockInput) {}
class ReportInput extends dto(reportInput) {}

@Controller()
export class ModerationController {
  constructor(
    private readonly blocks: BlockService,
    private readonly reports: ReportService,
  ) {}

  @Get('blocks')
  @Describe('The people whom I have blocked', pageOf(person))
  list(@Me() viewer: Viewer, @Query() page: PageQuery): Promise<Page<Person>> {
    return this.blocks.list(viewer.id, page);
  }

  @Post('blocks')
  @Describe('Block a person, which also unfriends them')
  block(@Me() viewer: Viewer, @Body() { userId }: BlockInput): Promise<void> {
    return this.blocks.block(viewer.id, userId);
  }

  @Delete('blocks/:userId')
  @Describe('Unblock a person')
  unblock(@Me() viewer: Viewer, @Id('userId') userId: string): Promise<void> {
    return this.blocks.unblock(viewer.id, userId);
  }

  @Post('reports')
  @PerMinute(30)
  @Describe('Report an idea, a comment or a person to the operator')
  report(@Me() viewer: Viewer, @Body() input: ReportInput): Promise<void> {
    return this.reports.file(viewer.id, input);
  }
}
