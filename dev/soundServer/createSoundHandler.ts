import {readdir, readFile} from 'node:fs/promises';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {SERVER_MODES, type ServerMode} from './serverModes.ts';

const CHUNK_COUNT = 40;
const CHUNK_INTERVAL_MS = 150;
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Sign in to Wi-Fi</title>';

function writeSoundHeaders(response: ServerResponse, content: Buffer) {
  response.writeHead(200, {
    'Content-Type': 'audio/mpeg',
    'Content-Length': content.length,
    'Cache-Control': 'no-store',
  });
}

function getFirstHalf(content: Buffer): Buffer {
  return content.subarray(0, Math.floor(content.length / 2));
}

const RESPONDERS: Record<
  ServerMode,
  (response: ServerResponse, content: Buffer) => void | Promise<void>
> = {
  normal(response, content) {
    writeSoundHeaders(response, content);
    response.end(content);
  },
  async slow(response, content) {
    writeSoundHeaders(response, content);
    const chunkSize = Math.ceil(content.length / CHUNK_COUNT);
    for (
      let offset = 0;
      offset < content.length && !response.destroyed;
      offset += chunkSize
    ) {
      await sleep(CHUNK_INTERVAL_MS);
      response.write(content.subarray(offset, offset + chunkSize));
    }
    response.end();
  },
  async reset(response, content) {
    writeSoundHeaders(response, content);
    response.write(getFirstHalf(content));
    await sleep(CHUNK_INTERVAL_MS);
    response.socket?.resetAndDestroy();
  },
  error(response) {
    response.writeHead(500).end();
  },
  stall(response, content) {
    writeSoundHeaders(response, content);
    response.write(getFirstHalf(content));
  },
  wrongBody(response) {
    response.writeHead(200, {'Content-Type': 'text/html'});
    response.end(CAPTIVE_PORTAL_PAGE);
  },
  // Never ends, so the client must abort.
  oversized(response, content) {
    response.writeHead(200, {'Content-Type': 'audio/mpeg'});
    response.write(Buffer.concat([content, content]));
  },
};

/** Answers a URL that ends in `/MODE/FILE_NAME` with that file of `directory`. */
export function createSoundHandler(directory: string) {
  return async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const [modeName, fileName = ''] = (request.url ?? '').split('/').slice(-2);
    const mode = SERVER_MODES.find(name => name === modeName);
    if (mode && (await readdir(directory)).includes(fileName)) {
      await RESPONDERS[mode](
        response,
        await readFile(join(directory, fileName)),
      );
    } else {
      response.writeHead(404).end();
    }
  };
}
