// The sound server of `npm run dev`.
const DEVELOPMENT_SOUND_HOST = 'http://localhost:5173/sounds/normal';

function getSoundHost() {
  const {SOUND_HOST = ''} = process.env;
  return SOUND_HOST;
}

function isHttpsUrl(value) {
  return URL.canParse(value) && value.startsWith('https://');
}

/** Replaces `process.env.SOUND_HOST` with its value at build time. */
function inlineSoundHost({types}, {soundHost, isRelease}) {
  return {
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern('process.env.SOUND_HOST')) {
          return;
        }
        if (isRelease && !isHttpsUrl(soundHost)) {
          throw new Error(
            `A release build needs an https:// URL in the environment variable SOUND_HOST, but it is "${soundHost}". See docs/downloads.md.`,
          );
        }
        path.replaceWith(
          types.stringLiteral(soundHost || DEVELOPMENT_SOUND_HOST),
        );
      },
    },
  };
}

module.exports = api => {
  const soundHost = api.cache.using(getSoundHost);
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [inlineSoundHost, {soundHost, isRelease: api.env('production')}],
      'react-native-worklets/plugin',
    ],
  };
};
