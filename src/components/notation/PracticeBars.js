import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { isBarInLoop } from '../../domain/practice/practiceOptions';
import { formatBarName } from '../../utils/formatBars';
import Touchable from '../Touchable';
import BarShade from './BarShade';

/** The loop shading and the tap target of each bar of `line`. */
export default function PracticeBars({ line, scale, barTable, loop, onBarPress }) {
  return line.bars.map((lineBar) => {
    const { bar, left, right } = lineBar;
    return (
      <Fragment key={bar}>
        {isBarInLoop(loop, bar) && (
          <BarShade
            bar={lineBar}
            scale={scale}
            startFlag={bar === loop[0] ? 'A' : null}
            endFlag={bar === loop[1] ? 'B' : null}
            testID="looped-bar"
          />
        )}
        <Touchable
          label={`Score, ${formatBarName(barTable[bar - 1].displayNumber)}`}
          onPress={() => onBarPress(bar)}
          style={[styles.target, { left: left * scale, width: (right - left) * scale }]}
        />
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0 },
});
