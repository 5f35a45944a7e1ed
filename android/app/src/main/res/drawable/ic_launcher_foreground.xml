<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="64"
  android:viewportHeight="64">
  <group android:translateX="20" android:translateY="20">
    <path
      android:pathData="M15,11 l-1,9 M19,11 l-4,-7 M2,11 h20 M3.5,11 l1.6,7.4 a2,2 0 0 0 2,1.6 h9.8 a2,2 0 0 0 2,-1.6 l1.7,-7.4 M4.5,15.5 h15 M5,11 l4,-7 M9,11 l1,9"
      android:strokeColor="#F5C451"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
