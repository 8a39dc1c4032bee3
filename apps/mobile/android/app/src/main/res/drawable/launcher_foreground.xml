<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,32 A22,22 0 1,1 34.95,43"
        android:strokeColor="#FF7A3D"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M45,55 L51.5,61.5 L63,48"
        android:strokeColor="#F5F3EE"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
