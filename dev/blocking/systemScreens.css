.system-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 56px 24px 36px;
  background: #151d38;
  color: #fff;
  font:
    16px/1.4 Figtree-Regular,
    sans-serif;
  text-align: center;
}
.system-screen main {
  margin: auto 0;
  overflow-y: auto;
}
.system-screen h1 {
  margin: 12px 0;
  font:
    26px Figtree-SemiBold,
    sans-serif;
}
.system-screen p {
  color: #ffffffb8;
}
.system-screen label {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 0;
  text-align: left;
}
.system-screen button {
  flex: none;
  height: 52px;
  border: 0;
  border-radius: 99px;
  background: #fff;
  color: #10283a;
  font:
    17px Figtree-SemiBold,
    sans-serif;
  cursor: pointer;
}
.system-screen button + button {
  background: none;
  color: #8fe3dc;
}
.system-screen button:disabled {
  color: #ffffffb8;
  cursor: default;
}
