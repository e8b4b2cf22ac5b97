import app.whitenoisefocus.domain.alarms.AlarmEntry
import app.whitenoisefocus.domain.alarms.AlarmPlan
import app.whitenoisefocus.domain.alarms.AlarmSchedule
import app.whitenoisefocus.domain.alarms.AlarmState
import app.whitenoisefocus.domain.alarms.AlarmText
import app.whitenoisefocus.domain.alarms.AlarmTransition
import java.time.LocalDate
import java.time.LocalDateTime
import java.time.LocalTime
import java.time.ZoneId

val BERLIN: ZoneId = ZoneId.of("Europe/Berlin")
val LONDON: ZoneId = ZoneId.of("Europe/London")
val EVERY_DAY = (0..6).toSet()

/** [localTime] is `2027-01-11T06:30`, or `06:30` for that Monday. */
fun toEpochSec(localTime: String, zone: ZoneId = BERLIN): Long =
    LocalDateTime.parse(if ('T' in localTime) localTime else "2027-01-11T$localTime").atZone(zone).toEpochSecond()

/** A daily alarm, or a one-time alarm if [dueDate] is set. It rings for 12 minutes and snoozes for 5. */
fun createAlarm(time: String, id: String = "a", dueDate: String? = null, armedAt: String = "00:00") = AlarmEntry(
    id = id,
    armedAtSec = toEpochSec(armedAt),
    schedule = AlarmSchedule(
        time = LocalTime.parse(time),
        repeatDays = if (dueDate == null) EVERY_DAY else emptySet(),
        dueDate = dueDate?.let { LocalDate.parse(it) },
    ),
    title = "Alarm",
    snoozeLabel = "Snooze",
    snoozeMin = 5,
    fadeInSec = 120,
    soundPath = null,
)

fun createState(vararg alarms: AlarmEntry) =
    AlarmState(AlarmPlan(alarms.toList(), ringTimeoutSec = 600, AlarmText("", "", "", "", "")), emptyList())

fun AlarmState.replaceAlarms(vararg alarms: AlarmEntry): AlarmState = copy(plan = plan.copy(alarms = alarms.toList()))

fun AlarmState.getTransition(localTime: String, zone: ZoneId = BERLIN): AlarmTransition =
    advanceTo(toEpochSec(localTime, zone), zone)

fun AlarmState.advanceTo(localTime: String, zone: ZoneId = BERLIN): AlarmState = getTransition(localTime, zone).state

fun AlarmState.listRingingIds(): List<String> = listRingingAlarms().map { it.entry.id }

fun AlarmTransition.listMissedIds(): List<String> = missedAlarms.map { it.id }

/** The wake-up that a reconciliation at [localTime] schedules. */
fun AlarmState.getWakeUpSec(localTime: String, zone: ZoneId = BERLIN): Long? =
    advanceTo(localTime, zone).getUpcomingAlarm(toEpochSec(localTime, zone), zone)?.atSec
