import {useRef, type CSSProperties} from 'react';
import type {TimePickerProps} from '../../src/components/platformComponents';
import {colors, radii, typography} from '../../src/theme';

interface WheelProps {
  label: string;
  titles: string[];
  index: number;
  onChange(index: number): void;
}

// The height of the iOS spinner, so that the preview shows the phone's layout.
const PICKER_HEIGHT = 216;
const STEP_DISTANCE = 24;
const KEY_STEPS: Record<string, number> = {ArrowUp: 1, ArrowDown: -1};

const STYLES = {
  picker: {
    position: 'relative',
    display: 'flex',
    alignSelf: 'center',
    alignItems: 'center',
    height: PICKER_HEIGHT,
    padding: '0 16px',
    color: colors.text,
    font: `52px/76px ${typography.timeSmall.fontFamily}`,
    fontVariantNumeric: 'tabular-nums',
    userSelect: 'none',
  },
  selection: {
    position: 'absolute',
    inset: '70px 0',
    borderRadius: radii.card,
    background: colors.card,
    pointerEvents: 'none',
  },
  wheel: {
    padding: '0 10px',
    textAlign: 'center',
    cursor: 'ns-resize',
    touchAction: 'none',
  },
  period: {fontSize: 28},
  neighbor: {fontSize: '0.65em', lineHeight: '56px', opacity: 0.4},
} satisfies Record<string, CSSProperties>;

function listNumbers(count: number): string[] {
  return Array.from({length: count}, (_, index) =>
    String(index).padStart(2, '0'),
  );
}

/** Turns with a drag, the mouse wheel, the arrow keys or a click on a neighbor. */
function Wheel({label, titles, index, onChange}: WheelProps) {
  const distanceRef = useRef(0);
  const getIndex = (step: number) =>
    (((index + step) % titles.length) + titles.length) % titles.length;

  function turnBy(distance: number) {
    distanceRef.current += distance;
    const step = Math.trunc(distanceRef.current / STEP_DISTANCE);
    distanceRef.current -= step * STEP_DISTANCE;
    onChange(getIndex(step));
  }

  const renderNeighbor = (step: number) => (
    <div style={STYLES.neighbor} onClick={() => onChange(getIndex(step))}>
      {titles[getIndex(step)]}
    </div>
  );

  return (
    <div
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuetext={titles[index]}
      style={STYLES.wheel}
      onKeyDown={({key}) => onChange(getIndex(KEY_STEPS[key] ?? 0))}
      onWheel={({deltaY}) => turnBy(deltaY / 4)}
      onPointerMove={({buttons, movementY}) => buttons && turnBy(-movementY)}>
      {renderNeighbor(-1)}
      <div>{titles[index]}</div>
      {renderNeighbor(1)}
    </div>
  );
}

export default function WheelTimePicker({
  hour,
  minute,
  uses24HourClock,
  onChange,
}: TimePickerProps) {
  return (
    <div style={STYLES.picker}>
      <div style={STYLES.selection} />
      <Wheel
        label="Hour"
        titles={listNumbers(24).map((title, index) =>
          uses24HourClock ? title : String(index % 12 || 12),
        )}
        index={hour}
        onChange={index => onChange({hour: index, minute})}
      />
      :
      <Wheel
        label="Minute"
        titles={listNumbers(60)}
        index={minute}
        onChange={index => onChange({hour, minute: index})}
      />
      {!uses24HourClock && (
        <div style={STYLES.period}>
          <Wheel
            label="AM or PM"
            titles={['AM', 'PM']}
            index={Math.floor(hour / 12)}
            onChange={index =>
              onChange({hour: (hour % 12) + 12 * index, minute})
            }
          />
        </div>
      )}
    </div>
  );
}
