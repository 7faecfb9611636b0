/* The layout rules that Leaflet needs. Its own stylesheet has url() assets that Metro cannot load. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
}

.leaflet-pane,
.leaflet-pane > * {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 0;
}

.leaflet-bottom.leaflet-right {
  position: absolute;
  right: 0;
  bottom: 0;
}
