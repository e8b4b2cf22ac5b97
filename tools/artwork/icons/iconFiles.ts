import type {OutputFile} from '../outputFiles';
import {renderIcon} from './mark';
import type {IconOptions} from './mark';
import {encodeOpaquePng} from './opaquePng';

const IOS_CATALOG = 'ios/WhiteNoiseFocus/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const IOS_LAUNCH_MARK_POINTS = 120;
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

interface AndroidIcon extends IconOptions {
  resourceType: 'mipmap' | 'drawable';
  name: string;
  sizeDp: number;
}

// A launcher mask always shows the central 66 dp of a 108 dp adaptive layer.
const ADAPTIVE_LAYER = {resourceType: 'mipmap', sizeDp: 108} as const;
const ADAPTIVE_MARK_DIAMETER = 50 / 108;

const ANDROID_ICONS: AndroidIcon[] = [
  {...ADAPTIVE_LAYER, name: 'ic_launcher_background', hasBackground: true},
  {
    ...ADAPTIVE_LAYER,
    name: 'ic_launcher_foreground',
    mark: {style: 'color', diameter: ADAPTIVE_MARK_DIAMETER},
  },
  {
    ...ADAPTIVE_LAYER,
    name: 'ic_launcher_monochrome',
    mark: {style: 'monochrome', diameter: ADAPTIVE_MARK_DIAMETER},
  },
  {
    resourceType: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    mark: {style: 'glyph', diameter: 22 / 24},
  },
  {
    resourceType: 'drawable',
    name: 'launch_mark',
    sizeDp: 288,
    mark: {style: 'color', diameter: 120 / 288},
  },
];

function renderAndroidIcons(): OutputFile[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(icon => ({
      path: `${ANDROID_RESOURCES}/${icon.resourceType}-${density}/${icon.name}.png`,
      content: renderIcon(icon.sizeDp * scale, icon).encodeSync('png'),
    })),
  );
}

function renderIosIcons(): OutputFile[] {
  const appIcon = renderIcon(1024, {
    hasBackground: true,
    mark: {style: 'color', diameter: 0.7},
  });
  const launchMarks = [2, 3].map(scale => ({
    path: `${IOS_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    content: renderIcon(IOS_LAUNCH_MARK_POINTS * scale, {
      mark: {style: 'color', diameter: 0.99},
    }).encodeSync('png'),
  }));
  return [
    {
      path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
      content: encodeOpaquePng(appIcon),
    },
    ...launchMarks,
  ];
}

export function renderIconFiles(): OutputFile[] {
  return [...renderIosIcons(), ...renderAndroidIcons()];
}
