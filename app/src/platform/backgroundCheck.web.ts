// A browser runs nothing for a closed page, except through its vendor's push service.
export function defineBackgroundCheck(): void {}
export function scheduleBackgroundCheck(): void {}
