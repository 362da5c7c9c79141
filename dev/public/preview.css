:root {
  color-scheme: light dark;
  background: light-dark(#eae2d2, #0f0e0d);
  font: 14px/1.4 system-ui;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 100vh;
  margin: 0;
}
#phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #111;
  border-radius: 54px;
}
#controls {
  display: grid;
  gap: 8px;
  width: 280px;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  margin-top: 12px;
  font-size: 14px;
}
label {
  display: flex;
  justify-content: space-between;
}
button {
  padding: 8px;
  font: inherit;
}
#widget {
  width: 150px;
  height: 150px;
  border: 0;
  border-radius: 24px;
  background: Canvas center / contain no-repeat;
}
@media (max-width: 760px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  #controls {
    display: none;
  }
}
