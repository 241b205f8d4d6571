/* The app sets the custom properties from its theme. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
button {
  padding: 0;
  border: 0;
  font-family: system-ui, sans-serif;
  cursor: pointer;
}

#zoom {
  position: absolute;
  top: 12px;
  right: 12px;
  z-index: 10000;
}
#zoom button {
  display: block;
  width: 44px;
  height: 44px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--panel);
  color: var(--heading);
  font-size: 22px;
}

.pin {
  position: absolute;
  width: 44px;
  height: 44px;
  transform: translate(-50%, -50%);
  background: none;
}
.avatar {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
  border: 2px solid var(--panel);
  border-radius: 50%;
  background: var(--fill);
  box-shadow: 0 0 0 3px var(--fill);
  color: var(--onFill);
  font-size: 17px;
  font-weight: 700;
}
.avatar img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tag {
  position: absolute;
  top: 50px;
  left: 50%;
  max-width: 180px;
  padding: 3px 8px;
  border-radius: 10px;
  transform: translateX(-50%);
  background: var(--panel);
}
.label,
.caption {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.label {
  color: var(--heading);
  font-size: 12px;
  font-weight: 700;
}
.caption {
  color: var(--supporting);
  font-size: 11px;
}

.pin[data-kind='place'] {
  pointer-events: none;
}
.pin[data-kind='place'] .avatar {
  inset: 14px;
}
.pin[data-kind='place'] .initial {
  display: none;
}
/* Above the pin, so that a member at the place does not cover it. */
.pin[data-kind='place'] .tag {
  top: auto;
  bottom: 50px;
}
