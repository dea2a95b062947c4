<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/widget_radius" />
    <gradient
        android:angle="315"
        android:endColor="@color/overdue_end"
        android:startColor="@color/overdue_start" />
</shape>
