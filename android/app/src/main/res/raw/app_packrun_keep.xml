<!-- The tones are looked up by name at run time, so resource shrinking would remove them. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/tone_*" />
