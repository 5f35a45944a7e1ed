@font-face {
  font-family: DMSans-Regular;
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Medium;
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../../assets/fonts/DMSans-Bold.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
/* A phone detaches an inactive screen and keeps its layout. Under `display: none`, a list would measure every row as 0 high and mount them all. */
[style*='display: none']:has(> [aria-hidden='true']),
[aria-hidden='true'][style*='visibility: hidden'] {
  display: flex !important;
  visibility: inherit !important;
  content-visibility: hidden;
  z-index: -1;
}
