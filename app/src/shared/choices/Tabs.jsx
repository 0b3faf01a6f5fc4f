import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';

const NEIGHBOUR_PEEK = 120;

/** Text tabs with a short underline. They carry their own gutters and scroll when they do not fit. */
export function Tabs({ options, value, onChange, label, trailing, style }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const offsets = useRef({});

  const reveal = x => scroller.current?.scrollTo({ x: Math.max(0, x - NEIGHBOUR_PEEK) });
  useEffect(() => {
    if (value in offsets.current) reveal(offsets.current[value]);
  }, [value]);

  return (
    <View style={[styles.bar, style]}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {options.map(option => {
            const isChosen = option.value === value;
            return (
              <Tappable
                key={option.value}
                role="tab"
                aria-selected={isChosen}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent }) => {
                  offsets.current[option.value] = nativeEvent.layout.x;
                  if (isChosen) reveal(nativeEvent.layout.x);
                }}
                style={styles.tab}
              >
                <Text variant="lead" weight={isChosen ? 'semibold' : 'medium'} tone={isChosen ? 'text' : 'muted'}>
                  {option.label}
                </Text>
                {isChosen && <View style={styles.underline} />}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.divider },
  tabs: { flexDirection: 'row', paddingHorizontal: space.gutter - 9 },
  tab: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: 9,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: 22,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.series[0],
  },
}));
