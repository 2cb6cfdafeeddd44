@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

/* The one source of colour. Classes read it (bg-surface, text-muted), and so does useColor(). */
@layer theme {
    :root {
        @variant light {
            --background: #f1f5fa;
            --foreground: #14212f;
            --muted: #566577;
            --surface: #ffffff;
            --surface-secondary: #e8eef5;
            --default: #e8eef5;
            --backdrop: #0d1826a0;
            --border: #d9e2ec;
            --separator: #e6ecf3;
            --field-background: #ffffff;
            --field-border: #78889b;
            --accent: #1769b8;
            --accent-foreground: #ffffff;
            --accent-soft: #dcebfb;
            --success: #17704a;
            --success-soft: #e0f3e9;
            --warning: #8f4e0a;
            --warning-soft: #fdeeda;
            --danger: #b92d2b;
            --danger-foreground: #ffffff;
            --danger-soft: #fce9e7;
            --hero: #12497f;
            --hero-wave: #1a5c9c;
            --surface-shadow: 0 1px 2px 0 #14212f0d;
        }

        @variant dark {
            --background: #161618;
            --foreground: #f2f4f7;
            --muted: #a6adb8;
            --surface: #26262b;
            --surface-secondary: #33333a;
            --default: #33333a;
            --backdrop: #000000b3;
            --border: #3b3b43;
            --separator: #35353c;
            --field-background: #1d1d21;
            --field-border: #7d8490;
            --accent: #4dabf7;
            --accent-foreground: #0a1b2c;
            --accent-soft: #1b3247;
            --success: #69d6a0;
            --success-soft: #1b382c;
            --warning: #f5be78;
            --warning-soft: #3a2e1e;
            --danger: #ff938c;
            --danger-foreground: #2b0d0b;
            --danger-soft: #432524;
            --hero: #153e68;
            --hero-wave: #1c4f82;
            --surface-shadow: 0 1px 2px 0 #00000033;
        }
    }
}

@theme inline static {
    --color-accent-soft: var(--accent-soft);
    --color-success-soft: var(--success-soft);
    --color-warning-soft: var(--warning-soft);
    --color-danger-soft: var(--danger-soft);
    /* HeroUI's button parses this, and cannot read the mix that a browser leaves unresolved. */
    --color-default-hover: var(--border);
    --color-hero: var(--hero);
    --color-hero-wave: var(--hero-wave);

    /* The same by day and by night. */
    --color-hero-foreground: #ffffff;
    --color-hero-muted: #cfe3f7;
    --color-hero-surf: #3585d0;
    --color-brand: #1769b8;
    --color-sun: #f7c98b;
    --color-sun-foreground: #14212f;

    /* Video, which is always dark. */
    --color-night: #0a1b2c;
    --color-sea: #153e68;
    --color-hang-up: #b92d2b;
}

@theme {
    /* Not in rem: larger text takes the room, and the gaps around it stay as they are. */
    --spacing: 4px;
    --radius: 8px;
    --radius-tile: 14px;
    --radius-note: 16px;
    --radius-panel: 20px;
    --radius-card: 24px;
    --radius-sheet: 32px;
    --container-column: 560px;
    --container-spread: 1000px;

    /* For browsers only, and never downloaded. A phone uses its own typeface. */
    --font-sans: Inter, system-ui, sans-serif;
}

@layer base {
    /* A focused field is scrolled clear of the header and the footer, with its error. */
    main [tabindex='0'] {
        @variant web {
            scroll-padding-block: 48px;
        }
    }

    /* A tab beneath the open one is neither styled, laid out nor painted. */
    [aria-hidden='true'] main {
        @variant web {
            content-visibility: hidden;
        }
    }

    :focus-visible {
        @variant web {
            outline: 2px solid var(--accent);
            outline-offset: 2px;
        }
    }
}
