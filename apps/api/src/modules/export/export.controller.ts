import { EXPORT_FILE_NAME, EXPORT_SIZE_HEADER } from '@ideas/contract';
import { Controller, Get, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Describe, PerMinute } from '../../common/http/route';
import { Admit, Me, type Viewer } from '../../common/http/viewer';
import { ExportService } from './export.service';

@Controller('me/export')
export class ExportController {
  constructor(private readonly exports: ExportService) {}

  @Get()
  @Admit('also-while-deleting')
  @PerMinute(5)
  @ApiProduces('application/zip')
  @Describe('A zip file of my data: JSON, media and index.html', undefined, 200)
  async download(@Me() { id }: Viewer, @Res() reply: FastifyReply): Promise<void> {
    const { content, estimatedBytes } = await this.exports.open(id);
    await reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`)
      .header('x-accel-buffering', 'no')
      .header(EXPORT_SIZE_HEADER, estimatedBytes)
      .send(content);
  }
}
