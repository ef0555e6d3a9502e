import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Words } from '../../../shared/components/Words';
import { usePalette } from '../../../shared/design/usePalette';

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  /** Shows a lock beside the title. What a tap then does is up to the caller. */
  readonly isLocked?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  isLocked = false,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumb = palette['hero-print'];
  // The web's switch names its "on" thumb apart, and paints it teal otherwise.
  const thumbs = { thumbColor: thumb, activeThumbColor: thumb };
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="min-h-[44px] flex-1 justify-center gap-0.5 active:opacity-70"
        onPress={() => onChange(!isOn)}
      >
        <View className="flex-row items-center gap-1.5">
          <Words size="strong" className="shrink">
            {title}
          </Words>
          {isLocked && <Glyph name="lock" hue="pencil" sizePt={15} />}
        </View>
        <Words size="note" hue="pencil">
          {subtitle}
        </Words>
      </Pressable>
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: palette.stale, true: palette.beacon }}
        ios_backgroundColor={palette.stale}
        {...thumbs}
      />
    </View>
  );
}
