export function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
}
