import { modelName } from 'expo-device';

/** The model, such as "iPhone 15". The name that its owner gave it is personal, and stays on the phone. */
export function deviceName(): string | undefined {
    return modelName ?? undefined;
}
