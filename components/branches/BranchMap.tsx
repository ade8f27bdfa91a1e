import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Position } from '@/domain/postcodes';
import { BranchPlot, type BranchMapProps } from './BranchPlot';

const NEAREST_IN_VIEW = 3;

const coordinate = ({ lat, lng }: Position) => ({ latitude: lat, longitude: lng });

function regionAround(points: Position[]) {
  const span = (values: number[]) => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, size: (most - least) * 1.4 + 0.1 };
  };
  const lat = span(points.map((point) => point.lat));
  const lng = span(points.map((point) => point.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: Math.min(lat.size, 90),
    longitudeDelta: Math.min(lng.size, 180),
  };
}

export function BranchMap({ branches, origin }: BranchMapProps) {
  // Google's map crashes an Android build that has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) {
    return <BranchPlot branches={branches} origin={origin} />;
  }
  return (
    <MapView
      // A new starting point frames the map afresh; otherwise it stays where the customer dragged it.
      key={`${origin?.lat},${origin?.lng}`}
      initialRegion={regionAround(origin ? [origin, ...branches.slice(0, NEAREST_IN_VIEW)] : branches)}
      style={StyleSheet.absoluteFill}
    >
      {branches.map((branch) => (
        <Marker
          key={branch.id}
          coordinate={coordinate(branch)}
          title={branch.name}
          description={branch.address}
          pinColor={tones.branches.solid}
        />
      ))}
      {origin && (
        <Marker
          coordinate={coordinate(origin)}
          title={origin.postcode ?? t('branches.you')}
          pinColor={tones.orders.solid}
        />
      )}
    </MapView>
  );
}
