/* The dotted ground shows wherever there is no tile. */
.map.leaflet-container {
    flex: 1;
    z-index: 0;
    outline-offset: -2px;
    font: inherit;
    background: radial-gradient(currentColor 1px, transparent 1.5px) center / 20px 20px;
}

.map-marker > div {
    position: absolute;
    width: max-content;
    transform: translate(-50%, -50%);
}

.map-marker [role='button'] {
    pointer-events: auto;
}

@media (prefers-color-scheme: dark) {
    .map .leaflet-tile-pane {
        filter: invert(1) hue-rotate(180deg) saturate(0.5) brightness(0.85);
    }
}
