<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M0,0 H108 V108 H0 Z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="18" android:startY="18" android:endX="90" android:endY="61">
        <item android:offset="0" android:color="#081430" />
        <item android:offset="0.55" android:color="#132B66" />
        <item android:offset="1" android:color="#1E3A8A" />
      </gradient>
    </aapt:attr>
  </path>
</vector>
