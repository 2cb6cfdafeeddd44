import { type IPreferences, usePreferenceStore } from '@/stores/preferenceStore';

export function usePreference<TName extends keyof IPreferences>(
    name: TName,
): [IPreferences[TName], (value: IPreferences[TName]) => void] {
    const current = usePreferenceStore((preferences) => preferences[name]);
    return [current, (value) => usePreferenceStore.setState({ [name]: value })];
}
