import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {createSoundHandler} from '../../dev/soundServer/createSoundHandler';

export const HOSTED_SOUNDS_DIRECTORY = join(__dirname, '../../hosted-sounds');

export type SoundServer = Awaited<ReturnType<typeof startSoundServer>>;

/** The development sound server on an ephemeral loopback port. */
export async function startSoundServer() {
  const requests: IncomingMessage[] = [];
  const server = createServer(createSoundHandler(HOSTED_SOUNDS_DIRECTORY));
  server.on('request', request => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
