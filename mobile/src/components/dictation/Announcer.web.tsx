import type { ReactElement } from 'react';

export function Announcer({ text }: { text: string | undefined }): ReactElement {
    return (
        <div aria-live="polite" className="sr-only">
            {text}
        </div>
    );
}
