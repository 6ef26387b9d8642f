import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';

import { KICK_NAMES } from '@/features/kick';
import { Chevron } from '@/shared/ui/Chevron';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';

import type { Weakness } from '../domain/fighter.types';
import { ATTRIBUTE_NAMES } from '../domain/fighterNames';

export function WeaknessRow({ attribute, kickType }: Weakness) {
  return (
    <Row
      selected
      leading={<Tile icon={Dumbbell} />}
      title={`Weakest: ${ATTRIBUTE_NAMES[attribute]}`}
      meta={`Train the ${KICK_NAMES[kickType].toLowerCase()}`}
      trailing={<Chevron />}
      onPress={() => router.push({ pathname: '/setup', params: { kickType } })}
    />
  );
}
