import { STYLES, updateProfile, useProfile, type Style } from '@/features/settings';
import { Choice } from '@/shared/ui/Choice';

const STYLE_NAMES: Record<Style, string> = {
  karate: 'Karate',
  taekwondo: 'Taekwondo',
  kickboxing: 'Kickboxing',
  muay_thai: 'Muay Thai',
  mma: 'MMA',
};

const OPTIONS = [
  { value: null, label: 'None' },
  ...STYLES.map((value) => ({ value, label: STYLE_NAMES[value] })),
];

export function StyleChoice() {
  const { style } = useProfile();
  return (
    <Choice
      label="Style (optional)"
      options={OPTIONS}
      value={style}
      onChange={(value) => updateProfile({ style: value })}
    />
  );
}
