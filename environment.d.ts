// babel.config.js inlines this setting.
declare const process: {env: {SOUND_HOST: string}};
