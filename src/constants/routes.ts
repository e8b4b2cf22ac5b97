const routes = {
  TABS: 'Tabs',
  PLAY: 'Play',
  LIBRARY: 'Library',
  FOCUS: 'Focus',
  ALARMS: 'Alarms',
  MIXER: 'Mixer',
  ALARM_EDITOR: 'AlarmEditor',
  SETTINGS: 'Settings',
  SOUND_CREDITS: 'SoundCredits',
} as const;

export default routes;
