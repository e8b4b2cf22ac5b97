<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/shield_background"
    android:fillViewport="true"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:padding="20dp">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:gravity="center"
            android:orientation="vertical"
            android:paddingHorizontal="12dp"
            android:paddingVertical="24dp">

            <ImageView
                android:id="@+id/shield_app_icon"
                android:layout_width="176dp"
                android:layout_height="176dp"
                android:background="@drawable/shield_ring"
                android:importantForAccessibility="no"
                android:padding="56dp" />

            <TextView
                android:id="@+id/shield_app_label"
                style="@style/ShieldText"
                android:layout_marginTop="28dp"
                android:textColor="@color/accent" />

            <TextView
                android:id="@+id/shield_title"
                style="@style/ShieldText"
                android:layout_marginTop="8dp"
                android:accessibilityHeading="true"
                android:textColor="@color/text_primary"
                android:textSize="30sp" />

            <TextView
                android:id="@+id/shield_subtitle"
                style="@style/ShieldText"
                android:layout_marginTop="12dp"
                android:lineSpacingMultiplier="1.2" />
        </LinearLayout>

        <Button
            android:id="@+id/shield_close"
            style="@style/ShieldButton"
            android:background="@drawable/button_primary"
            android:textColor="@color/text_on_control" />

        <Button
            android:id="@+id/shield_dismiss"
            style="@style/ShieldButton"
            android:layout_marginTop="12dp"
            android:background="@drawable/button_secondary"
            android:textColor="@color/button_secondary_text" />
    </LinearLayout>
</ScrollView>
