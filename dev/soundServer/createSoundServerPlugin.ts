import type {Connect, Plugin} from 'vite';
import {createSoundHandler} from './createSoundHandler.ts';
import {SOUND_SERVER_PATH} from './serverModes.ts';

/** Serves the files of `directory` from the preview's own port. */
export function createSoundServerPlugin(directory: string): Plugin {
  const handleRequest = createSoundHandler(directory);

  function mountHandler({middlewares}: {middlewares: Connect.Server}) {
    middlewares.use(SOUND_SERVER_PATH, (request, response, next) => {
      handleRequest(request, response).catch(next);
    });
  }

  return {
    name: 'sound-server',
    configureServer: mountHandler,
    configurePreviewServer: mountHandler,
  };
}
