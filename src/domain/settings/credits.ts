import soundCredits from '../../assets/sounds/credits.json';

export interface Credit {
  work: string;
  author: string;
  licence: string;
  licenceUrl: string;
  sourceUrl?: string;
  /** The sounds that contain a modified form of the work. */
  soundIds?: string[];
}

export const SOUND_CREDITS: Credit[] = soundCredits;

export const DESIGN_CREDITS: Credit[] = [
  {
    work: 'Figtree',
    author: '© 2022 The Figtree Project Authors',
    licence: 'SIL OFL 1.1',
    licenceUrl: 'https://openfontlicense.org/open-font-license-official-text/',
    sourceUrl: 'https://github.com/erikdkennedy/figtree',
  },
  {
    work: 'Lucide',
    author: '© Lucide Icons and Contributors, and Cole Bemis (Feather)',
    licence: 'ISC and MIT',
    licenceUrl: 'https://lucide.dev/license',
    sourceUrl: 'https://github.com/lucide-icons/lucide',
  },
];
