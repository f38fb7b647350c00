import { id } from '@ideas/contract';
import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { applicationOn, openGround } from './application';
import { exitWith } from './common/config/exit';
import { StartError } from './common/config/settings';
import { LiveBus } from './common/live/live-bus';
import { Problem } from './common/problem';
import { Eraser } from './modules/account-deletion/eraser';
import { ReportService } from './modules/moderation/report.service';

interface Command {
  help: string;
  /** What it answers is printed as JSON, which keeps users' text from steering the terminal. */
  run(app: INestApplicationContext, argument: string | undefined): Promise<unknown>;
}

function reportId(argument: string | undefined): string {
  const { data } = id.safeParse(argument);
  if (!data) throw new StartError("Give a report's id, as `reports` lists it.");
  return data;
}

const COMMANDS = new Map<string, Command>([
  [
    'deletions',
    {
      help: 'list the accounts that are pending, being erased or overdue',
      run: (app) => app.get(Eraser).list(),
    },
  ],
  ['reports', { help: 'list the open reports', run: (app) => app.get(ReportService).listOpen() }],
  [
    'take-down',
    {
      help: '<report id>: delete the reported idea or comment',
      run: (app, argument) => app.get(ReportService).takeDown(reportId(argument)),
    },
  ],
  [
    'dismiss',
    {
      help: '<report id>: close a report and leave the content',
      run: (app, argument) => app.get(ReportService).dismiss(reportId(argument)),
    },
  ],
]);

async function main([name = '', argument]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) {
    const lines = [...COMMANDS].map(([each, { help }]) => `  ${each.padEnd(10)} ${help}`);
    throw new StartError(`Commands:\n${lines.join('\n')}`);
  }
  const ground = await openGround(process.env);
  const app = await NestFactory.createApplicationContext(applicationOn(ground), { logger: false });
  try {
    const result = await command.run(app, argument);
    console.log(result === undefined ? 'Done.' : JSON.stringify(result, null, 2));
  } catch (error) {
    throw error instanceof Problem ? new StartError(error.message) : error;
  } finally {
    await app.get(LiveBus).stop();
    await ground.db.close();
  }
}

main(process.argv.slice(2)).catch(exitWith);
