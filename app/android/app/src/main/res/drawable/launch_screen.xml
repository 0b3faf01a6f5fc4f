<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@mipmap/ic_launcher" android:gravity="center" android:width="96dp" android:height="96dp" />
</layer-list>
