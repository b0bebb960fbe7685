@font-face {
  font-family: RobotoSlab-Regular;
  src: url('@expo-google-fonts/roboto-slab/400Regular/RobotoSlab_400Regular.ttf');
}
@font-face {
  font-family: RobotoSlab-SemiBold;
  src: url('@expo-google-fonts/roboto-slab/600SemiBold/RobotoSlab_600SemiBold.ttf');
}
@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html {
  height: 100%;
  background: #d0d8e4;
}
/* The transform keeps sheets, which are fixed children of the body, inside the phone. */
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  transform: translate(0);
}
#phone {
  display: flex;
  height: 100%;
}
/* The focus ring goes round the field's frame, which also holds its icons. */
body :is(input, textarea) {
  outline: none;
}
body :has(> :is(input, textarea):focus) {
  outline: auto;
}
textarea {
  field-sizing: content;
}
.pin {
  position: absolute;
  translate: -50% -50%;
}

#panel {
  display: none;
  width: 260px;
  max-height: 100vh;
  overflow: auto;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #24292f;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 12px;
  border: 1px solid #8e9bad;
  border-radius: 4px;
}
#panel .alert {
  width: 100%;
  max-height: 90px;
  overflow: hidden;
  text-align: start;
}
#panel pre {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  body {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 16px;
  }
  #panel {
    display: block;
  }
}
