<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="@color/onFill"
    android:pathData="M4.5,3H8L10,8L7.6,10Q9.8,14.2 14,16.4L16,14L21,16V19.5Q21,21 19.5,21C10.5,20.5 3.5,13.5 3,4.5Q3,3 4.5,3Z" />
</vector>
