import { router } from 'expo-router';

// Navigating, unlike pushing, makes a double tap harmless.
export const openProduct = (id: string) => router.navigate(`/product/${id}`);
