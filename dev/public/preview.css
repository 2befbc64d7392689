:root {
    color-scheme: light dark;
}
body {
    margin: 0;
}
#root {
    position: fixed;
    inset: 0;
    display: flex;
}
.preview {
    display: flex;
    flex: 1;
    font:
        14px/1.4 system-ui,
        sans-serif;
}
main {
    position: relative;
    display: flex;
    flex: none;
    flex-direction: column;
    overflow: clip;
}
main * {
    scrollbar-width: none;
}
main img {
    -webkit-user-drag: none;
}
.viewfinder {
    width: 100%;
    height: 100%;
    object-fit: contain;
}
.viewfinder[data-torch='true'] {
    filter: brightness(1.2);
}
.date-picker {
    min-height: 48px;
    padding: 0 14px;
    border: 1px solid #7f8a98;
    border-radius: 10px;
    font:
        17px system-ui,
        sans-serif;
}
.pdf-pages {
    position: absolute;
    inset: 0;
    overflow-y: auto;
    padding: 16px 16px 4px;
}
.pdf-pages canvas {
    display: block;
    width: 100%;
    margin-bottom: 12px;
    box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}
output {
    display: block;
    padding: 10px 14px;
    border-radius: 12px;
    background: #12161c;
    color: #fff;
}

@media (width < 760px) {
    aside {
        display: none;
    }
    output {
        position: fixed;
        inset: 8px 56px auto;
        text-align: center;
        pointer-events: none;
        animation: fade-out 0.2s 5s forwards;
    }
}

@media (width >= 760px) {
    .preview {
        align-items: safe center;
        justify-content: center;
        gap: 32px;
        overflow: auto;
        padding: 16px 0;
        background: light-dark(#dfe3e8, #2a323d);
    }
    main {
        border-radius: 40px;
        box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
    }

    /* The status bar's clock and the home indicator. */
    main::before,
    main::after {
        position: absolute;
        z-index: 1;
        pointer-events: none;
    }
    main::before {
        content: '5:44' / '';
        left: 40px;
        color: #fff;
        font:
            15px / var(--top-inset) HankenGrotesk_600SemiBold,
            sans-serif;
        mix-blend-mode: difference;
    }
    main::after {
        content: '';
        inset: auto 33% 7px;
        height: 5px;
        border-radius: 3px;
        background: #808080;
    }

    .sidebar {
        display: grid;
        flex: none;
        gap: 12px;
        width: 280px;
    }
    aside {
        display: grid;
        gap: 8px;
        padding: 18px;
        border-radius: 18px;
        background: light-dark(#fff, #171c23);
    }
    aside p {
        margin: 0;
        color: light-dark(#4b5664, #a8b2be);
    }
    aside fieldset {
        display: grid;
        gap: 6px;
        min-width: 0;
        margin: 6px 0 0;
        padding: 6px 0 0;
        border: 0;
    }
    aside legend {
        padding: 0;
        font-weight: 600;
    }
    aside label {
        display: flex;
        gap: 6px;
    }
    aside input {
        max-width: 240px;
    }
    aside button {
        padding: 6px;
    }
}

@keyframes fade-out {
    to {
        opacity: 0;
    }
}
