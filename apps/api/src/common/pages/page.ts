import { applyDecorators, Catch, Controller, UseFilters } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { ProblemFilter } from '../http/problem.filter';
import { Admit } from '../http/viewer';
import { Log } from '../log';
import type { Problem } from '../problem';
import { type Html, html } from './html';
import { style } from './style';

export interface Page {
  title: string;
  content: Html;
  status?: number;
}

const mark = html`<svg width="36" height="36" viewBox="0 0 36 36" aria-hidden="true"><rect width="36" height="36" rx="10" fill="#FFB627"/><path d="M18 7.5a8 8 0 0 0-4 14.9V24h8v-1.6a8 8 0 0 0-4-14.9zM14.5 26h7v1a1.5 1.5 0 0 1-1.5 1.5h-4a1.5 1.5 0 0 1-1.5-1.5z" fill="#231600"/></svg>`;

export function sendPage(reply: FastifyReply, { title, content, status = 200 }: Page): void {
  const document = html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Idea Sharing</title>
${style}
</head>
<body><main><div class="brand">${mark}Idea Sharing</div><h1>${title}</h1>${content}</main></body>
</html>`;
  reply.status(status).type('text/html; charset=utf-8').send(document.markup);
}

@Catch()
class PageProblemFilter extends ProblemFilter {
  constructor(log: Log) {
    super(log);
  }

  protected override send(reply: FastifyReply, { status, message }: Problem): void {
    const content = html`<p class="card" role="alert">${message}</p>`;
    sendPage(reply, { title: 'That did not work', content, status });
  }
}

/** A controller of pages for people: open to anyone, and its refusals are pages too. */
export function PageController(path = ''): ClassDecorator {
  return applyDecorators(
    Controller(path),
    ApiExcludeController(),
    Admit('anyone'),
    UseFilters(PageProblemFilter),
  );
}
