<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M15,11 l-1,9 M19,11 l-4,-7 M2,11 h20 M3.5,11 l1.6,7.4 a2,2 0 0 0 2,1.6 h9.8 a2,2 0 0 0 2,-1.6 l1.7,-7.4 M4.5,15.5 h15 M5,11 l4,-7 M9,11 l1,9"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
