import type {Painter} from './canvas/Painter';
import {drawAirplaneCabin} from './scenes/ambience/airplaneCabin';
import {drawCafe} from './scenes/ambience/cafe';
import {drawDistantTraffic} from './scenes/ambience/distantTraffic';
import {drawFan} from './scenes/ambience/fan';
import {drawFireplace} from './scenes/ambience/fireplace';
import {drawNightTrain} from './scenes/ambience/nightTrain';
import {drawRainyCafe} from './scenes/ambience/rainyCafe';
import {drawTickingClock} from './scenes/ambience/tickingClock';
import {drawWindChimes} from './scenes/ambience/windChimes';
import {drawAmbientDrift} from './scenes/music/ambientDrift';
import {drawCanonInD} from './scenes/music/canonInD';
import {drawDeepSpace} from './scenes/music/deepSpace';
import {drawGymnopedieNo1} from './scenes/music/gymnopedieNo1';
import {drawLoFiBeats} from './scenes/music/loFiBeats';
import {drawLoFiEvening} from './scenes/music/loFiEvening';
import {drawNightPiano} from './scenes/music/nightPiano';
import {drawPreludeInC} from './scenes/music/preludeInC';
import {drawQuietGuitar} from './scenes/music/quietGuitar';
import {drawSingingBowls} from './scenes/music/singingBowls';
import {drawSoftPiano} from './scenes/music/softPiano';
import {drawCampfire} from './scenes/nature/campfire';
import {drawForest} from './scenes/nature/forest';
import {drawLakeShore} from './scenes/nature/lakeShore';
import {drawLightRain} from './scenes/nature/lightRain';
import {drawOceanWaves} from './scenes/nature/oceanWaves';
import {drawRainScene} from './scenes/nature/rain';
import {drawRainOnATent} from './scenes/nature/rainOnATent';
import {drawRainforest} from './scenes/nature/rainforest';
import {drawStream} from './scenes/nature/stream';
import {drawSummerNight} from './scenes/nature/summerNight';
import {drawThunderstorm} from './scenes/nature/thunderstorm';
import {drawWaterfall} from './scenes/nature/waterfall';
import {drawWind} from './scenes/nature/wind';
import {drawWindInTrees} from './scenes/nature/windInTrees';
import {drawBrownNoise} from './scenes/noise/brownNoise';
import {drawDeepBrown} from './scenes/noise/deepBrown';
import {drawGreenNoise} from './scenes/noise/greenNoise';
import {drawGreyNoise} from './scenes/noise/greyNoise';
import {drawPinkNoise} from './scenes/noise/pinkNoise';
import {drawWhiteNoise} from './scenes/noise/whiteNoise';
import {drawFocus} from './scenes/screens/focus';
import {drawMorningBells} from './scenes/screens/morningBells';

/** A square of the scene, centered horizontally. */
export interface TileCrop {
  top: number;
  size: number;
}

export interface Scene {
  draw: (painter: Painter) => void;
  tileCrop?: TileCrop;
  /** Pixels per side, for a tile that is also shown at the screen's width. */
  tileSize?: number;
}

/** Each key is also the scene's file name and random seed. */
export const SCENES: Record<string, Scene> = {
  'white-noise': {draw: drawWhiteNoise},
  'pink-noise': {draw: drawPinkNoise, tileCrop: {top: 210, size: 780}},
  'brown-noise': {draw: drawBrownNoise},
  'green-noise': {draw: drawGreenNoise},
  'grey-noise': {draw: drawGreyNoise, tileCrop: {top: 240, size: 740}},
  'deep-brown': {draw: drawDeepBrown},
  rain: {draw: drawRainScene, tileCrop: {top: 280, size: 900}},
  'light-rain': {draw: drawLightRain, tileCrop: {top: 290, size: 840}},
  'rain-on-a-tent': {draw: drawRainOnATent, tileCrop: {top: 350, size: 760}},
  thunderstorm: {draw: drawThunderstorm, tileCrop: {top: 290, size: 820}},
  'ocean-waves': {draw: drawOceanWaves, tileCrop: {top: 330, size: 800}},
  'lake-shore': {draw: drawLakeShore, tileCrop: {top: 280, size: 840}},
  stream: {draw: drawStream, tileCrop: {top: 340, size: 820}},
  waterfall: {draw: drawWaterfall, tileCrop: {top: 280, size: 820}},
  wind: {draw: drawWind, tileCrop: {top: 260, size: 900}},
  'wind-in-trees': {draw: drawWindInTrees, tileCrop: {top: 240, size: 900}},
  'wind-chimes': {draw: drawWindChimes},
  campfire: {draw: drawCampfire, tileCrop: {top: 340, size: 760}},
  forest: {draw: drawForest, tileCrop: {top: 370, size: 720}},
  rainforest: {draw: drawRainforest, tileCrop: {top: 270, size: 720}},
  'summer-night': {draw: drawSummerNight, tileCrop: {top: 300, size: 860}},
  cafe: {draw: drawCafe, tileCrop: {top: 270, size: 860}},
  'rainy-cafe': {draw: drawRainyCafe, tileCrop: {top: 250, size: 820}},
  fan: {draw: drawFan},
  fireplace: {draw: drawFireplace, tileCrop: {top: 325, size: 760}},
  'ticking-clock': {draw: drawTickingClock},
  'airplane-cabin': {draw: drawAirplaneCabin},
  'night-train': {draw: drawNightTrain, tileCrop: {top: 270, size: 900}},
  'distant-traffic': {
    draw: drawDistantTraffic,
    tileCrop: {top: 310, size: 820},
  },
  'soft-piano': {draw: drawSoftPiano},
  'night-piano': {draw: drawNightPiano, tileCrop: {top: 250, size: 820}},
  'quiet-guitar': {draw: drawQuietGuitar, tileCrop: {top: 230, size: 860}},
  'singing-bowls': {draw: drawSingingBowls, tileCrop: {top: 380, size: 780}},
  'lo-fi-beats': {draw: drawLoFiBeats, tileCrop: {top: 210, size: 860}},
  'lo-fi-evening': {draw: drawLoFiEvening, tileCrop: {top: 300, size: 800}},
  'prelude-in-c': {draw: drawPreludeInC, tileCrop: {top: 310, size: 800}},
  'gymnopedie-no-1': {draw: drawGymnopedieNo1, tileCrop: {top: 290, size: 820}},
  'canon-in-d': {draw: drawCanonInD, tileCrop: {top: 400, size: 820}},
  'ambient-drift': {draw: drawAmbientDrift, tileCrop: {top: 260, size: 800}},
  'deep-space': {draw: drawDeepSpace, tileCrop: {top: 210, size: 860}},
  'morning-bells': {
    draw: drawMorningBells,
    tileCrop: {top: 740, size: 900},
    tileSize: 900,
  },
  focus: {draw: drawFocus, tileCrop: {top: 400, size: 900}},
};
