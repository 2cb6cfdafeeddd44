/* Two pictures on a clear page. The app draws the ground beneath them, and every word and control above. */
html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

video {
    position: fixed;
    object-fit: cover;
    opacity: 0;
}

.shown {
    opacity: 1;
}

#other {
    width: 100%;
    height: 100%;
}

#other.whole {
    object-fit: contain;
}

#self {
    width: 0;
    border-radius: 20px;
}

.mirrored {
    transform: scaleX(-1);
}

@media (prefers-reduced-motion: no-preference) {
    .shown {
        transition: opacity 200ms;
    }
}
