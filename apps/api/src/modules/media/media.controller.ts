import { MEDIA, mediaQuery, type OwnIdea, ownIdea } from '@ideas/contract';
import { Controller, Get, Param, Post, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Describe, dto, Id, PerMinute } from '../../common/http/route';
import { Me, type Viewer } from '../../common/http/viewer';
import { Problem } from '../../common/problem';
import { RevisionQuery } from '../idea/idea.controller';
import { DownloadService } from './download.service';
import { UploadService } from './upload.service';

class MediaQuery extends dto(mediaQuery) {}

const FRAMING_BYTES = 16 * 1024;

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const tooLarge = new Problem('TOO_LARGE', {
    message: `A file can be at most ${MEDIA.maxBytes / 2 ** 20} MB.`,
  });
  if (Number(request.headers['content-length']) > MEDIA.maxBytes + FRAMING_BYTES) throw tooLarge;
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
  }
  throw new Problem('INVALID', { message: 'Send the whole file as the multipart field "file".' });
}

@Controller()
export class MediaController {
  constructor(
    private readonly uploads: UploadService,
    private readonly downloads: DownloadService,
  ) {}

  @Post('ideas/:id/media')
  @PerMinute(240)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
  })
  @Describe("Upload or replace my idea's JPEG or AAC file", ownIdea, 201)
  upload(
    @Me() viewer: Viewer,
    @Id() id: string,
    @Query() query: RevisionQuery,
    @Req() request: FastifyRequest,
  ): Promise<OwnIdea> {
    return this.uploads.upload(viewer, id, () => receiveFile(request), query.baseRevision);
  }

  @Get('media/:key')
  @Describe('A photo or recording of an idea that I can see; supports Range', undefined, 200)
  async download(
    @Me() viewer: Viewer,
    @Param('key') key: string,
    @Query() { size }: MediaQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const file = await this.downloads.find(viewer.id, key);
    if (size === 'thumbnail') return this.downloads.sendThumbnail(file, reply);
    return this.downloads.send(file, reply.request.headers.range, reply);
  }
}
