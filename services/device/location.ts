import * as Location from 'expo-location';
import type { Position } from '@/domain/postcodes';

const FRESH_ENOUGH_MS = 5 * 60_000;

/** Asks for permission if need be. The position is rough, and is never stored or sent anywhere. */
export async function locateDevice(): Promise<Position | 'denied' | 'unavailable'> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: FRESH_ENOUGH_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
