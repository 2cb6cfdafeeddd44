import type * as en from './en';

declare module 'i18next' {
    // eslint-disable-next-line @typescript-eslint/naming-convention -- i18next finds the types by this name.
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}
