import app.whitenoisefocus.domain.alarms.AlarmSchedule
import java.io.File
import java.time.Instant
import java.time.LocalDate
import java.time.LocalTime
import java.time.ZoneId

private const val FIXTURE_PATH = "test/fixtures/alarm-occurrences.tsv"

/** The TypeScript tests read the same file. A cell that contains `-` is absent from its row. */
private fun readFixtureRows(): List<Map<String, String>> {
    val lines = File(FIXTURE_PATH).readLines().filter { it.isNotBlank() }.map { it.split('\t') }
    check(lines.size > 1) { "$FIXTURE_PATH has no cases" }
    return lines.drop(1).map { cells -> lines.first().zip(cells).toMap().filterValues { it != "-" } }
}

fun runAlarmScheduleTests() {
    for (row in readFixtureRows()) {
        val schedule = AlarmSchedule(
            time = LocalTime.of(row.getValue("hour").toInt(), row.getValue("minute").toInt()),
            repeatDays = row["repeatDays"]?.split(',').orEmpty().map { it.toInt() }.toSet(),
            dueDate = row["dueDate"]?.let { LocalDate.parse(it) },
        )
        val zone = ZoneId.of(row.getValue("zone"))
        val lastDate = row["lastOccurrenceDate"]?.let { LocalDate.parse(it) }
        val expected = row["expected"]?.let { Instant.parse(it) }

        test("next occurrence: ${row["name"]}") {
            val afterSec = Instant.parse(row.getValue("after")).epochSecond
            val occurrence = schedule.getNextOccurrence(afterSec, lastDate, zone)
            assertEquals(expected, occurrence?.let { Instant.ofEpochSecond(it.atSec) })
        }

        if (expected != null) {
            test("the wake-up finds its occurrence due: ${row["name"]}") {
                val occurrence = schedule.getLatestOccurrence(expected.epochSecond, lastDate, zone)
                assertEquals(expected.epochSecond, occurrence?.atSec)
            }
        }
    }
}
